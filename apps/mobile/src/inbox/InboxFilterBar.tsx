import { useTranslation } from "react-i18next";

import { Chip, ChipBar } from "../design";
import { INBOX_FILTERS, type InboxFilter } from "./conversationList";

interface InboxFilterBarProps {
  onChange: (filter: InboxFilter) => void;
  value: InboxFilter;
}

export function InboxFilterBar({ onChange, value }: InboxFilterBarProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {INBOX_FILTERS.map((filter) => (
        <Chip
          isSelected={filter === value}
          key={filter}
          label={t(`inbox.filters.${filter}`)}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipBar>
  );
}
