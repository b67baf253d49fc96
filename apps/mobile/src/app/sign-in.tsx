import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SignInFlow } from '@/components/account/SignInFlow';
import { useUserId } from '@/stores/session';

export default function SignInRoute(): ReactNode {
  // Read once: when the user signs in here, the flow itself leads on.
  const [cameAsGuest] = useState(useUserId() === null);
  return cameAsGuest ? <SignInFlow /> : <Redirect href="/account" />;
}
