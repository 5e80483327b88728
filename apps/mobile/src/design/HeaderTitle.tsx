import { Text } from "./Text";

interface HeaderTitleProps {
  children: string;
}

/** The stack header's own title takes no lineHeight, so it clips Khmer subscripts. */
export function HeaderTitle({ children }: HeaderTitleProps) {
  return (
    <Text maxFontSizeMultiplier={1.3} numberOfLines={1} role="heading" variant="heading">
      {children}
    </Text>
  );
}
