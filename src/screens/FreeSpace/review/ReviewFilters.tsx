import type { Dispatch } from 'react';
import { View } from 'react-native';

import type { ReviewFilter, ReviewList } from './reviewList';
import type { ReviewAction } from './reviewState';
import { FilterBar } from '../../../components/FilterBar';
import { getCategoryTitle } from '../../../components/storage/categoryAppearance';
import { FILE_CATEGORIES } from '../../../utils/fileCategories';

const AGE_OPTIONS = [
  { value: null, label: 'Any age' },
  { value: 30, label: 'Over 1 month' },
  { value: 180, label: 'Over 6 months' },
  { value: 365, label: 'Over 1 year' },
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
          label="Type"
          options={[{ value: null, label: 'All types' }, ...categoryOptions]}
          selectedValue={filter.category}
          onSelect={(category) => updateFilter({ category })}
        />
      )}
      <FilterBar
        label="Age"
        options={AGE_OPTIONS}
        selectedValue={filter.minAgeDays}
        onSelect={(minAgeDays) => updateFilter({ minAgeDays })}
      />
    </View>
  );
}
