import { useState, type ReactNode } from "react";
import { CodeStep } from "@/components/auth/CodeStep";
import { EmailStep } from "@/components/auth/EmailStep";
import { HandleStep } from "@/components/auth/HandleStep";
import { SignInFrame } from "@/components/auth/SignInFrame";
import { useSignIn } from "@/hooks/use-sign-in";

export default function SignInScreen(): ReactNode {
  const { needsHandle } = useSignIn();
  const [email, setEmail] = useState<string | null>(null);
  const emailSteps = email ? (
    <CodeStep email={email} onChangeEmail={() => setEmail(null)} />
  ) : (
    <EmailStep onCodeSent={setEmail} />
  );
  return <SignInFrame>{needsHandle ? <HandleStep /> : emailSteps}</SignInFrame>;
}
