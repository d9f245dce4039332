import { SignInFlow } from '@/components/auth/SignInFlow';

export default function SignInScreen() {
  return <SignInFlow />;
}
