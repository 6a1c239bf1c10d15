import { Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';

import TabBar from '../ui/TabBar';

/** `tabs` is `[{ name, title, icon, badge? }]`, where `name` is the route file's name. */
function AppTabs({ tabs }) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIconName: icon, tabBarBadge: badge }}
        />
      ))}
    </Tabs>
  );
}

export default memo(AppTabs);
