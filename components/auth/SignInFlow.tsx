import { useState } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { IdentifierStep } from '@/components/auth/IdentifierStep';

export function SignInFlow() {
  const [identifier, setIdentifier] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);

  function showCodeStep(nextIdentifier: string): void {
    setIdentifier(nextIdentifier);
    setSentCodeCount((count) => count + 1);
  }

  if (sentCodeCount === 0) {
    return <IdentifierStep initialIdentifier={identifier} onCodeSent={showCodeStep} />;
  }

  // The key resets the cells, the error and the resend delay for each new code.
  return (
    <CodeStep
      key={sentCodeCount}
      identifier={identifier}
      onCodeSent={() => showCodeStep(identifier)}
      onBack={() => setSentCodeCount(0)}
    />
  );
}
