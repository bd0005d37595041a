import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CodeStep } from "@/components/auth/CodeStep";
import { EmailStep } from "@/components/auth/EmailStep";
import { HandleStep } from "@/components/auth/HandleStep";
import { LinkStep } from "@/components/auth/LinkStep";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { setAwaitedCode, useAwaitedCode } from "@/hooks/auth/use-awaited-code";
import { useSignIn } from "@/hooks/auth/use-sign-in";

export default function SignInScreen({
  route: { params = {} },
}: StaticScreenProps<{ email?: string; secret?: string } | undefined>): ReactNode {
  const hasLink = Boolean(params.email ?? params.secret);
  const { needsHandle, dropLink } = useSignIn(hasLink);
  const awaited = useAwaitedCode();
  if (hasLink) {
    return (
      <SignInFrame>
        <LinkStep key={params.secret} query={params} onDone={dropLink} />
      </SignInFrame>
    );
  }
  const emailSteps = awaited ? (
    <CodeStep {...awaited} onChangeEmail={() => setAwaitedCode(null)} />
  ) : (
    <EmailStep onCodeSent={setAwaitedCode} />
  );
  return <SignInFrame>{needsHandle ? <HandleStep /> : emailSteps}</SignInFrame>;
}
