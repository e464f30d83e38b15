import type { Meme } from '@kikir/common';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Deck: undefined;
  Mailbox: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Email: undefined;
  Code: { email: string };
  Handle: undefined;
  ChooseCategories: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Zoom: { meme: Meme };
  Thread: { threadId: string };
  Friends: undefined;
  UserProfile: { userId: string };
  Upload: undefined;
  Settings: undefined;
  EditCategories: undefined;
  Blocked: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  // React Navigation reads the types of useNavigation() from this declaration.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
