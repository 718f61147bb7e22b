import { AcceptInviteScreen } from '@/screens/auth/accept-invite-screen';
import { CreateOrganisationScreen } from '@/screens/auth/create-organisation-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { WaitingScreen } from '@/screens/auth/waiting-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvite: AcceptInviteScreen,
  CreateOrganisation: CreateOrganisationScreen,
  Waiting: WaitingScreen,
};
