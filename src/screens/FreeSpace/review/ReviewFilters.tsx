import { msg, t } from '@lingui/core/macro';
import type { Dispatch } from 'react';
import { View } from 'react-native';

import type { ReviewFilter, ReviewList } from './reviewList';
import type { ReviewAction } from './reviewState';
import { FilterBar } from '../../../components/FilterBar';
import { getCategoryTitle } from '../../../components/storage/categoryAppearance';
import { FILE_CATEGORIES } from '../../../utils/fileCategories';

const AGE_OPTIONS = [
  { value: null, label: msg`Any age` },
  { value: 30, label: msg`Over 1 month` },
  { value: 180, label: msg`Over 6 months` },
  { value: 365, label: msg`Over 1 year` },
];

interface Props extends Pick<ReviewList, 'countsByCategory'> {
  filter: ReviewFilter;
  dispatch: Dispatch<ReviewAction>;
}

export function ReviewFilters({ filter, countsByCategory, dispatch }: Props) {
  const categoryOptions = FILE_CATEGORIES.map((category) => ({
    value: category,
    label: getCategoryTitle(category),
    count: countsByCategory[category],
  })).filter(({ value, count }) => count > 0 || value === filter.category);

  function updateFilter(change: Partial<ReviewFilter>): void {
    dispatch({ type: 'setFilter', filter: { ...filter, ...change } });
  }

  return (
    <View>
      {(categoryOptions.length > 1 || filter.category !== null) && (
        <FilterBar
          label={t({ message: 'Type', context: 'of a file' })}
          options={[{ value: null, label: t`All types` }, ...categoryOptions]}
          selectedValue={filter.category}
          onSelect={(category) => updateFilter({ category })}
        />
      )}
      <FilterBar
        label={t({ message: 'Age', context: 'of a file' })}
        options={AGE_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
        selectedValue={filter.minAgeDays}
        onSelect={(minAgeDays) => updateFilter({ minAgeDays })}
      />
    </View>
  );
}
