import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/theme/AppText';
import { Icon, type IconName } from '../components/theme/Icon';
import { createThemedStyles } from '../components/theme/theme';
import { radius, spacing } from '../components/theme/tokens';
import { FavouritesScreen } from './favourites/FavouritesScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { HomeScreen } from './home/HomeScreen';
import type { TabParamList } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';

const TAB_BAR_HEIGHT = 64;
const LABEL_MAX_FONT_SCALE = 1.1;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home-variant', unfocused: 'home-variant-outline' },
  Favourites: { focused: 'star', unfocused: 'star-outline' },
  History: { focused: 'clock', unfocused: 'clock-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function getScreenOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: name,
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      tabBarIconStyle: styles.indicator,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.indicator, focused && styles.focusedIndicator]}>
          <Icon
            name={TAB_ICONS[name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'primary' : 'onSurfaceVariant'}
          />
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <AppText
          variant={focused ? 'captionStrong' : 'caption'}
          color={focused ? 'onSurface' : 'onSurfaceVariant'}
          size={12}
          maxFontScale={LABEL_MAX_FONT_SCALE}
        >
          {name}
        </AppText>
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getScreenOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: { paddingTop: spacing.xs / 2, borderTopWidth: 1, elevation: 0 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  focusedIndicator: { backgroundColor: colors.primaryContainer },
}));
