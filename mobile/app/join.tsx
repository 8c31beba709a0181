import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignIn } from '@/components/account/sign-in';
import { Join } from '@/components/household/join';
import { OpenInApp } from '@/components/household/open-in-app';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';

/** Open to someone who is signed out, and signs them in on the spot, so that the invite isn't lost on the way. */
export default function JoinRoute(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  if (useDevice(({ user, needsSignIn }) => !!user && !needsSignIn)) return <Join code={code} />;
  return (
    <SignIn>
      <Banner tone="sky" icon="userPlus" title="You have an invite" message="Sign in to see who it is from." />
      <OpenInApp code={code} />
    </SignIn>
  );
}
