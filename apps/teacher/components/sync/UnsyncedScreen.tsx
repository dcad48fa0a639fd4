import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/contexts/SessionContext';
import { useSyncStatus, useUnsent } from '@/hooks/data/useSync';
import { useText } from '@/hooks/useText';
import { countSaves, groupSaves, type Unsent } from '@/services/store/unsent';
import { Button, Inline, List, Notice, ScreenFrame, RoundButton, Section, Text, NothingToShow } from '../kit';
import { BannerContext } from '../kit/ScreenFrame';
import { useShare } from '../shell/useShare';
import { SaveCard } from './SaveCard';
import { useSaveText } from './useSaveText';
import { useUnsentActions } from './useUnsentActions';

/** What needs the teacher comes first. */
const STATES = ['refused', 'superseded', 'uncounted', 'pending'] as const;
type State = (typeof STATES)[number];

function StateHeading({ state, entries }: { state: State; entries: Unsent[] }) {
  const { t } = useText();
  const actions = useUnsentActions();
  const several = countSaves(entries) > 1;
  return (
    <Section title={t(`sync.${state}`)}>
      <Text variant="detail" colour="quiet">
        {t(`sync.${state}Line`)}
      </Text>
      {several && state === 'refused' && (
        <Inline wraps>
          <Button compact kind="outline" label={t('sync.retryAll')} onPress={() => actions.retry(entries)} />
          <Button compact kind="outline" label={t('sync.discardAll')} onPress={() => void actions.discard(entries)} />
        </Inline>
      )}
      {several && (state === 'superseded' || state === 'uncounted') && (
        <Inline>
          <Button
            compact
            kind="outline"
            label={t('sync.dismissAll')}
            onPress={() => void actions.dismissAll(entries)}
          />
        </Inline>
      )}
    </Section>
  );
}

export function UnsyncedScreen() {
  const { t, failure: wordsFor } = useText();
  const { syncer } = useAccount();
  const { running, failure } = useSyncStatus();
  const unsent = useUnsent();
  const words = useSaveText();
  const { share } = useShare();

  const rows = STATES.flatMap((state) => {
    const entries = unsent.filter(({ delivery }) => delivery.state === state);
    if (entries.length === 0) return [];
    const saves = groupSaves(entries).map((save) => ({ key: `${state} ${save[0]!.save}`, state, entries: save }));
    return [{ key: state, state, entries }, ...saves];
  });
  const shareAll = () => share(groupSaves(unsent).map(words.asMessage).join('\n\n'));
  const action = unsent.length > 0 && <RoundButton icon="share-2" label={t('sync.shareAll')} onPress={shareAll} />;
  const footer = (
    <>
      {failure && <Notice tone="warn" icon="cloud-off" text={wordsFor(failure)} />}
      <Button icon="refresh-cw" label={t('sync.syncNow')} busy={running} onPress={() => void syncer.sync()} />
    </>
  );

  return (
    <BannerContext value={null}>
      <ScreenFrame isList title={t('sync.title')} action={action} footer={footer}>
        <List
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ key, state }) => (key === state ? 'heading' : 'save')}
          undivided
          ListEmptyComponent={<NothingToShow icon="check-circle" text={t('sync.allSynced')} />}
          renderItem={({ item: { key, state, entries } }) => (
            <View style={styles.row}>
              {key === state ? <StateHeading state={state} entries={entries} /> : <SaveCard save={entries} />}
            </View>
          )}
        />
      </ScreenFrame>
    </BannerContext>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 16 } });
