import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";
import { spacing } from "./tokens";

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
  value: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      color="textMuted"
      icon={X}
      label={t("common.clear")}
      onPress={() => props.onChangeText("")}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      isLabelHidden
      leading={<Icon color="textMuted" icon={Search} />}
      placeholder={props.label}
      returnKeyType="search"
      trailing={props.value !== "" && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
