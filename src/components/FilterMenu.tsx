import { AnchoredMenu } from './AnchoredMenu';
import { type FilterProps, formatOption } from './FilterBar';
import { FilterPill } from './FilterPill';

/** A pill that opens its options as a menu. `options[0]` is the one that filters nothing. */
export function FilterMenu<Value>({ label, options, selectedValue, onSelect }: FilterProps<Value>) {
  const selectedOption = options.find(({ value }) => value === selectedValue) ?? options[0];
  return (
    <AnchoredMenu
      options={options.map((option) => ({
        label: formatOption(option),
        icon: option === selectedOption ? 'check' : 'blank',
        onPress: () => onSelect(option.value),
      }))}
      renderAnchor={(openMenu) => (
        <FilterPill
          aria-label={`${label}: ${selectedOption.label}`}
          text={selectedOption.label}
          trailingIcon="menu-down"
          isSelected={selectedOption !== options[0]}
          isClamped
          onPress={openMenu}
        />
      )}
    />
  );
}
