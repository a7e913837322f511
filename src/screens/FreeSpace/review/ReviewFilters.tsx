import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Dispatch } from 'react';

import type { ChatFilter, ReviewFilter, ReviewList } from './reviewList';
import type { ReviewAction } from './reviewState';
import { FilterMenu } from '../../../components/FilterMenu';
import { ScrollRow } from '../../../components/ScrollRow';
import { getCategoryTitle } from '../../../components/storage/categoryAppearance';
import { CHAT_APPS } from '../../../domain/suggestions/chatMedia';
import { FILE_CATEGORIES } from '../../../utils/fileCategories';

const CHAT_LABELS: Record<ChatFilter, MessageDescriptor> = {
  whatsApp: msg`WhatsApp`,
  whatsAppBusiness: msg`WhatsApp Business`,
  telegram: msg`Telegram`,
  viber: msg`Viber`,
  messenger: msg`Messenger`,
  line: msg`LINE`,
  weChat: msg`WeChat`,
  sent: msg`Sent by you`,
};

const AGE_OPTIONS = [
  { value: null, label: msg`Any age` },
  { value: 30, label: msg`Over 1 month` },
  { value: 180, label: msg`Over 6 months` },
  { value: 365, label: msg`Over 1 year` },
];

interface Props extends Pick<ReviewList, 'countsByCategory' | 'chatSources'> {
  filter: ReviewFilter;
  dispatch: Dispatch<ReviewAction>;
}

export function ReviewFilters({ filter, countsByCategory, chatSources, dispatch }: Props) {
  const chatOptions = [...CHAT_APPS, 'sent' as const]
    .filter((value) => chatSources.has(value) || value === filter.chatSource)
    .map((value) => ({ value, label: t(CHAT_LABELS[value]) }));
  const categoryOptions = FILE_CATEGORIES.map((category) => ({
    value: category,
    label: getCategoryTitle(category),
    count: countsByCategory[category],
  })).filter(({ value, count }) => count > 0 || value === filter.category);

  function updateFilter(change: Partial<ReviewFilter>): void {
    dispatch({ type: 'setFilter', filter: { ...filter, ...change } });
  }

  return (
    <ScrollRow>
      {(chatOptions.length > 1 || filter.chatSource !== null) && (
        <FilterMenu
          label={t`Chat app`}
          options={[{ value: null, label: t`All chats` }, ...chatOptions]}
          selectedValue={filter.chatSource}
          onSelect={(chatSource) => updateFilter({ chatSource })}
        />
      )}
      {(categoryOptions.length > 1 || filter.category !== null) && (
        <FilterMenu
          label={t({ message: 'Type', context: 'of a file' })}
          options={[{ value: null, label: t`All types` }, ...categoryOptions]}
          selectedValue={filter.category}
          onSelect={(category) => updateFilter({ category })}
        />
      )}
      <FilterMenu
        label={t({ message: 'Age', context: 'of a file' })}
        options={AGE_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
        selectedValue={filter.minAgeDays}
        onSelect={(minAgeDays) => updateFilter({ minAgeDays })}
      />
    </ScrollRow>
  );
}
