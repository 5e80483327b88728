import { PhotoViewer } from "../media";
import type { ScreenProps } from "../navigation";

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">) {
  return <PhotoViewer onClose={() => navigation.goBack()} photo={route.params} />;
}
