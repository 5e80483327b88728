export { Avatar } from "./Avatar";
export { Badge, CountBadge, formatBadgeCount } from "./Badge";
export { Banner } from "./Banner";
export { Button } from "./Button";
export { Chip, ChipBar } from "./Chip";
export { FieldError } from "./FieldError";
export { FormTextField } from "./FormTextField";
export { HeaderTitle } from "./HeaderTitle";
export { Icon, type IconComponent } from "./Icon";
export { IconButton } from "./IconButton";
export { Column, Row, Separator } from "./layout";
export { List } from "./List";
export { ListRow } from "./ListRow";
export { ListPanel, Panel } from "./Panel";
export { Screen } from "./Screen";
export { SearchField } from "./SearchField";
export { SegmentedControl } from "./SegmentedControl";
export { Sheet } from "./Sheet";
export { EmptyState, ErrorState, LoadingState } from "./states";
export { SwitchRow } from "./SwitchRow";
export { Text } from "./Text";
export { TextField } from "./TextField";
export { createThemedStyles, ThemeProvider, useTheme } from "./theme";
export { Thumbnail } from "./Thumbnail";
export { hideStaleToast, showToast, ToastHost } from "./toasts";
export {
  type ColorName,
  DISABLED_OPACITY,
  fontFamilies,
  radii,
  spacing,
  type Tone,
  TOUCH_TARGET_SIZE,
  typography,
} from "./tokens";
