import { Column, Text } from "../design";

interface IntroductionProps {
  message: string;
  title: string;
}

export function Introduction({ message, title }: IntroductionProps) {
  return (
    <Column>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
