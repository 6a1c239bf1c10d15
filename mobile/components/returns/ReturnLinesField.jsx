import { getReturnableQty } from '@fyeka/domain/returnRequest';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatLineTitle } from '../../lib/orderText';
import LineItem from '../shop/LineItem';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Field from '../ui/form/Field';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import Text from '../ui/Text';

/** The form value maps line ids to quantities. With `isLocked`, every unit of `lines` is selected. */
export default function ReturnLinesField({ control, name, lines, isLocked }) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      ref={ref}
      label={t('returns.form.items')}
      hint={isLocked && t('returns.form.wholeParcel')}
      error={fieldState.error?.message}
    >
      <Card gap="md">
        {lines.map((line) => {
          const maxQty = getReturnableQty(line);
          return (
            <Column key={line.id} gap="xs">
              <LineItem line={line} />
              <Row wrap>
                <Stepper
                  label={t('returns.form.qty', { title: formatLineTitle(line) })}
                  value={isLocked ? maxQty : (field.value[line.id] ?? 0)}
                  min={0}
                  max={maxQty}
                  disabled={isLocked}
                  onChange={(qty) => field.onChange({ ...field.value, [line.id]: qty })}
                />
                <Text color="secondary">{t('returns.form.maxQty', { maxQty })}</Text>
              </Row>
            </Column>
          );
        })}
      </Card>
    </Field>
  );
}
