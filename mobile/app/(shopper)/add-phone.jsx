import AddPhoneScreen from '../../components/account/AddPhoneScreen';
import RequireAccount from '../../components/account/RequireAccount';

export default function AddPhoneRoute() {
  return (
    <RequireAccount>
      <AddPhoneScreen />
    </RequireAccount>
  );
}
