import { joinInputSchema, type InvitePreview } from '@harupum/domain/invite';
import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';

import { InviteCodeStep } from '@/components/team/InviteCodeStep';
import { InvitePreviewStep } from '@/components/team/InvitePreviewStep';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLazyGetInvitePreviewQuery } from '@/store/team/inviteApi';

/** `initialCode` comes from an invite link, and is looked up without a tap. */
export function JoinTeamFlow({ initialCode = '' }: { initialCode?: string }) {
  const [fetchPreview] = useLazyGetInvitePreviewQuery();
  const [invite, setInvite] = useState<{ code: string; preview: InvitePreview } | null>(null);
  const form = useSchemaForm({
    schema: joinInputSchema,
    initialValues: { inviteCode: initialCode },
    errorFieldName: 'inviteCode',
    onSubmit: async ({ inviteCode }) =>
      setInvite({ code: inviteCode, preview: await fetchPreview(inviteCode).unwrap() }),
  });
  const { submitForm } = form;

  useEffect(() => {
    if (initialCode) void submitForm();
  }, [initialCode, submitForm]);

  if (invite) return <InvitePreviewStep {...invite} onChangeCode={() => setInvite(null)} />;
  return (
    <FormikProvider value={form}>
      <InviteCodeStep autoFocus={!initialCode} />
    </FormikProvider>
  );
}
