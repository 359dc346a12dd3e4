import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { CreateOrgScreen } from '../screens/auth/CreateOrgScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { ResetCodeRequestScreen } from '../screens/auth/ResetCodeRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

export const AUTH_SCREENS = {
    SignIn: { component: SignInScreen, headerShown: false },
    AcceptInvite: { component: AcceptInviteScreen },
    CreateOrg: { component: CreateOrgScreen },
    PasswordReset: { component: PasswordResetScreen },
    ResetCodeRequest: { component: ResetCodeRequestScreen },
};
