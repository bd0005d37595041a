import type { ReactNode } from "react";
import { CodeStep } from "@/components/auth/CodeStep";
import { EmailStep } from "@/components/auth/EmailStep";
import { HandleStep } from "@/components/auth/HandleStep";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { setAwaitedCode, useAwaitedCode } from "@/hooks/auth/use-awaited-code";
import { useSignIn } from "@/hooks/auth/use-sign-in";

export default function SignInScreen(): ReactNode {
  const { needsHandle } = useSignIn();
  const awaited = useAwaitedCode();
  const emailSteps = awaited ? (
    <CodeStep {...awaited} onChangeEmail={() => setAwaitedCode(null)} />
  ) : (
    <EmailStep onCodeSent={setAwaitedCode} />
  );
  return <SignInFrame>{needsHandle ? <HandleStep /> : emailSteps}</SignInFrame>;
}
