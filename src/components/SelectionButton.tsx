import { PillButton, type PillButtonProps } from './PillButton';

interface Props extends PillButtonProps {
  selectedCount: number;
  /** Replaces the label and detail while nothing is selected. */
  emptyLabel: string;
}

/** The main action on a selection. */
export function SelectionButton({ selectedCount, emptyLabel, ...buttonProps }: Props) {
  if (selectedCount === 0) {
    return <PillButton {...buttonProps} label={emptyLabel} detail={undefined} disabled />;
  }
  return <PillButton {...buttonProps} />;
}
