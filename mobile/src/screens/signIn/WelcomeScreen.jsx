import { View } from 'react-native';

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
      <View className="w-full max-w-narrow grow gap-4 self-center sm:justify-center">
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
      </View>
    </Screen>
  );
}
