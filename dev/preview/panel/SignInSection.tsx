import { getDemoEmail, TEST_LOGINS } from '../../../server/dev/demo/testLogins';
import { signInByEmail } from './panelRequests';
import { usePanelAction } from './usePanelAction';

export function SignInSection({ onTokenChange }: { onTokenChange: (token: string | null) => Promise<void> }) {
  const { isPending, errorMessage, runAction } = usePanelAction();
  const signIn = async (firstName: string) => onTokenChange(await signInByEmail(getDemoEmail(firstName)));

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="button-grid">
        {TEST_LOGINS.map(({ firstName, description }) => (
          <button key={firstName} disabled={isPending} onClick={() => runAction(() => signIn(firstName))}>
            {firstName} <small>{description}</small>
          </button>
        ))}
        <button disabled={isPending} onClick={() => runAction(() => onTokenChange(null))}>
          Nobody <small>A fresh install</small>
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
