import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingParamList = {
  Welcome: undefined;
  SignIn: undefined;
};

export type OnboardingScreenProps = NativeStackScreenProps<OnboardingParamList>;
