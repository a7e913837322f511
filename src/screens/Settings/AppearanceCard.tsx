import { msg, t } from '@lingui/core/macro';

import { Card } from '../../components/Card';
import { FilterBar, type FilterOption } from '../../components/FilterBar';
import { ListRow } from '../../components/ListRow';
import LANGUAGE_NAMES from '../../domain/locale/languageNames.json';
import { LANGUAGES, type LanguageSetting } from '../../domain/locale/resolveLocale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

const THEME_OPTIONS = [
  { value: 'system', label: msg`System` },
  { value: 'light', label: msg({ message: 'Light', context: 'theme' }) },
  { value: 'dark', label: msg({ message: 'Dark', context: 'theme' }) },
] as const;

export function AppearanceCard() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  // Each language has its own name, so that users find theirs on a screen that they cannot read.
  const languageOptions: FilterOption<LanguageSetting>[] = [
    { value: 'system', label: t`Same as phone` },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <Card>
      <ListRow
        icon="theme-light-dark"
        accent="purple"
        title={t`Theme`}
        description={t`System follows your phone`}
      />
      <FilterBar
        label={t`Theme`}
        isWrapping
        options={THEME_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
        selectedValue={settings.theme}
        onSelect={(theme) => dispatch(updateSettings({ theme }))}
      />
      <ListRow icon="translate" title={t`Language`} />
      <FilterBar
        label={t`Language`}
        isWrapping
        options={languageOptions}
        selectedValue={settings.language}
        onSelect={(language) => dispatch(updateSettings({ language }))}
      />
    </Card>
  );
}
