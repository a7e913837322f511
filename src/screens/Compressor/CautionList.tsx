import { AppText } from '../../components/AppText';

export function CautionList({ cautions }: { cautions: string[] }) {
  return cautions.map((caution) => (
    <AppText key={caution} variant="detail" color="warning">
      {caution}
    </AppText>
  ));
}
