import { LanguagePills } from '../../components/common/LanguagePills';
import { Screen } from '../../components/common/Screen';
import { CodeForm } from '../../components/signIn/CodeForm';
import { ContactForm } from '../../components/signIn/ContactForm';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import { useSignIn } from '../../hooks/useSignIn';

export default function WelcomeScreen() {
  const { sent, editing, sendCode, edit, signIn } = useSignIn();
  return (
    <Screen>
      <WelcomeHero brief={!editing} />
      {editing ? (
        <>
          <ContactForm initial={sent?.target} onSubmit={sendCode} />
          <LanguagePills />
        </>
      ) : (
        <CodeForm
          {...sent}
          onSubmit={signIn}
          onResend={() => sendCode(sent.target)}
          onChangeTarget={edit}
        />
      )}
    </Screen>
  );
}
