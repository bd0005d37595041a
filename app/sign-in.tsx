import { useState, type ReactNode } from "react";
import { CodeStep } from "@/components/auth/CodeStep";
import { EmailStep } from "@/components/auth/EmailStep";
import { HandleStep } from "@/components/auth/HandleStep";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { useSignIn } from "@/hooks/auth/use-sign-in";
import type { AwaitedCode } from "@/hooks/auth/use-social-sign-in";

export default function SignInScreen(): ReactNode {
  const { needsHandle } = useSignIn();
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);
  const emailSteps = awaited ? (
    <CodeStep {...awaited} onChangeEmail={() => setAwaited(null)} />
  ) : (
    <EmailStep onCodeSent={setAwaited} />
  );
  return <SignInFrame>{needsHandle ? <HandleStep /> : emailSteps}</SignInFrame>;
}
