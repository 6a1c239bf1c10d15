import { parseContact } from '@fyeka/domain/contact';
import { MAX_NOTE_LENGTH } from '@fyeka/domain/limits';
import { useTranslation } from 'react-i18next';

import { useAccountSearch } from '../../hooks/useOperator';
import { useSearchText } from '../../hooks/useSearchText';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import SectionHeader from '../ui/SectionHeader';
import AccountCard from './AccountCard';

function SearchState({ name }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t(`adminAccounts.${name}.title`)}
      message={t(`adminAccounts.${name}.message`)}
    />
  );
}

export default function AccountsScreen() {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  const parsedContact = parseContact(text);
  const contact = parsedContact.reason ? null : parsedContact;
  const isIncomplete = text !== '' && !contact;
  const query = useAccountSearch(contact);
  const hasBlockedAccounts = !contact && query.data?.length > 0;

  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('shopSettings.tools.accounts.title')} fallbackHref="/admin/settings">
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder={t('account.contactLabel.either')}
            inputMode="email"
            maxLength={MAX_NOTE_LENGTH}
          />
        </Header>
      }
    >
      {isIncomplete ? (
        <SearchState name="incomplete" />
      ) : (
        <PagedList
          query={query}
          header={
            hasBlockedAccounts && <SectionHeader title={t('adminAccounts.blockedAccounts')} />
          }
          renderItem={({ item }) => <AccountCard key={item.id} profile={item} />}
          empty={<SearchState name={contact ? 'noMatch' : 'start'} />}
        />
      )}
    </Screen>
  );
}
