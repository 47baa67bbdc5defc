import DeleteAccountScreen from "../../src/screens/DeleteAccountScreen.js";
import DisplayNameScreen from "../../src/screens/DisplayNameScreen.js";
import PasswordResetScreen from "../../src/screens/PasswordResetScreen.js";
import ProfileScreen from "../../src/screens/ProfileScreen.js";
import RegisterScreen from "../../src/screens/RegisterScreen.js";
import SignInScreen from "../../src/screens/SignInScreen.js";

export const accountRoutes = [
  {
    name: "Profile",
    component: ProfileScreen,
    path: "profilo",
    tab: { label: "Profilo", icon: "person-outline" },
  },
  { name: "SignIn", component: SignInScreen, modal: true },
  { name: "Register", component: RegisterScreen, modal: true },
  { name: "PasswordReset", component: PasswordResetScreen, modal: true },
  { name: "DisplayName", component: DisplayNameScreen, modal: true },
  { name: "DeleteAccount", component: DeleteAccountScreen, modal: true },
];
