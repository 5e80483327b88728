import { StyleSheet, View } from "react-native";

import { Column, createThemedStyles, radii, Row, Text } from "../design";

interface StepListProps {
  steps: string[];
}

export function StepList({ steps }: StepListProps) {
  const styles = useStyles();
  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Row align="flex-start" gap="md" key={step}>
          <View style={styles.number}>
            <Text align="center" color="accent" variant="label">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.step} variant="secondary">
            {step}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    number: { backgroundColor: colors.accentSoft, borderRadius: radii.pill, minWidth: 24 },
    step: { flex: 1 },
  }),
);
