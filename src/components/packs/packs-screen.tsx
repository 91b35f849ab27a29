import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useMe } from '@/api/me';
import { MAX_PACK_NAME_LENGTH, usePackSearch } from '@/api/packs';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useDebouncedValue } from '@/components/search/use-debounced-value';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { SearchField } from '@/ui/search-field';

import { PackRow } from './pack-row';
import { usePackStrings } from './packs.i18n';

const SEARCH_DELAY_MS = 250;

export function PacksScreen(): ReactElement {
  const t = usePackStrings();
  const tCommon = useCommonStrings();
  const requireSignIn = useRequireSignIn();
  const myPackId = useMe().data?.packId;
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const query = usePackSearch(searchText);

  function openNewPackSheet(): void {
    router.push({ pathname: '/sheets/new-pack', params: { name: text.trim() } });
  }

  return (
    <Page
      title={t('title')}
      backLabel={tCommon('back')}
      banner={
        <SearchField
          label={t('search')}
          clearLabel={tCommon('clear')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_PACK_NAME_LENGTH}
          isLoading={query.isPlaceholderData}
        />
      }
      footer={
        !myPackId && (
          <Button icon="plus" label={t('create')} onPress={() => requireSignIn(openNewPackSheet)} />
        )
      }
    >
      <QueryView query={query}>
        {(packs) =>
          packs.length === 0 ? (
            <EmptyState
              mascotId="cat"
              mood="sleepy"
              title={searchText === '' ? t('none') : t('noMatch', { query: searchText })}
              message={myPackId ? undefined : t('noneHint')}
            />
          ) : (
            <ListGroup>
              {packs.map((pack) => (
                <PackRow
                  key={pack.id}
                  pack={pack}
                  note={pack.id === myPackId ? t('myPack') : undefined}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Page>
  );
}
