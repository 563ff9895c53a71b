import type { ReactElement } from 'react';
import { FormulaBrowser } from '../../components/catalog/FormulaBrowser';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useOpenFormula } from '../routes';

export function FormulasScreen(): ReactElement {
  const openFormula = useOpenFormula();
  return (
    <Screen header={<ScreenHeader title="Formulas" />}>
      <FormulaBrowser onSelect={openFormula} />
    </Screen>
  );
}
