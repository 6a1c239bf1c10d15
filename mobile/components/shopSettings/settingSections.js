import { formatSettingValue } from '../../lib/settingText';
import BankFields from './BankFields';
import DeliveryFields from './DeliveryFields';
import FeeFields from './FeeFields';
import LegalFields from './LegalFields';
import LimitFields from './LimitFields';
import SupportFields from './SupportFields';

/** Without `summarize`, a section's summary is the text `shopSettings.sections.<id>.summary`. */
export const SETTING_SECTIONS = [
  { id: 'delivery', icon: 'bicycle-outline', Fields: DeliveryFields },
  {
    id: 'bank',
    icon: 'business-outline',
    Fields: BankFields,
    summarize: ({ bankAccount }) => formatSettingValue('bankAccount', bankAccount),
  },
  { id: 'fee', icon: 'pie-chart-outline', Fields: FeeFields },
  {
    id: 'support',
    icon: 'headset-outline',
    Fields: SupportFields,
    summarize: ({ supportPhone, supportEmail }) =>
      supportPhone
        ? formatSettingValue('supportPhone', supportPhone)
        : formatSettingValue('supportEmail', supportEmail),
  },
  { id: 'legal', icon: 'document-text-outline', Fields: LegalFields },
  { id: 'limits', icon: 'speedometer-outline', Fields: LimitFields },
];
