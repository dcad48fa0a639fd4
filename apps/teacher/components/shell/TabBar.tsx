import { router, type Href } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '@/constants/metrics';
import { useUnread } from '@/hooks/data/useConversations';
import { themed } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import type { TextKey } from '@/services/i18n/translate';
import { UnreadMark } from '../chat/UnreadMark';
import { Box, Icon, Press, Text, type IconName } from '../kit';
import { Layers } from './Layers';

const TABS: { name: string; href: Href; icon: IconName; title: TextKey }[] = [
  { name: 'index', href: '/', icon: 'home', title: 'home.title' },
  { name: 'chat', href: '/chat', icon: 'message-circle', title: 'chat.title' },
  { name: 'settings', href: '/settings', icon: 'settings', title: 'settings.title' },
];

function TabBar({ shown }: { shown?: string }) {
  const styles = useStyles();
  const { t, format } = useText();
  const unread = useUnread().reduce((sum, circle) => sum + circle.unread, 0);
  const { bottom } = useSafeAreaInsets();
  return (
    <Box role="tablist" style={[styles.bar, { paddingBottom: bottom + 6 }]}>
      {TABS.map(({ name, href, icon, title }) => {
        const current = shown === name;
        const colour = current ? 'ink' : 'quiet';
        const count = name === 'chat' ? unread : 0;
        return (
          <Press
            key={name}
            role="tab"
            label={format.line(t(title), count > 0 && t('chat.unread', { count }))}
            aria-selected={current}
            onPress={() => router.navigate(href)}
            style={[styles.tab, current && styles.current]}
          >
            <Icon name={icon} size={21} colour={colour} />
            <Text variant="small" colour={colour}>
              {t(title)}
            </Text>
            <UnreadMark count={count} style={styles.unread} />
          </Press>
        );
      })}
    </Box>
  );
}

const barFor = ({ state }: { state: { index: number; routes: { name: string }[] } }) => (
  <TabBar shown={state.routes[state.index]?.name} />
);

const inBrowser: ComponentProps<typeof Tabs>['layout'] = ({ state, descriptors }) => (
  <>
    <Layers state={state} descriptors={descriptors} />
    {barFor({ state })}
  </>
);

export function MainTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={barFor} layout={Platform.OS === 'web' ? inBrowser : undefined}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 16,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: {
    minWidth: 84,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    borderRadius: RADIUS.dialog + 4,
  },
  unread: { position: 'absolute', top: 2, end: 12 },
  current: { backgroundColor: palette.veil },
}));
