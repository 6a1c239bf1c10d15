import { createLazyScreen } from '../../components/app/createLazyScreen';

export default createLazyScreen(() => import('../../components/ledgerExport/LedgerScreen'));
