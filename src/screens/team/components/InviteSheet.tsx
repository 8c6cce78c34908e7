import {type ReactElement, useState} from 'react';

import {DestructiveSheet} from '../../../components/accounts/DestructiveSheet';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {ROLE_LABELS} from '../../../domain/members';
import {useDevice} from '../../../hooks/useDevice';
import {useMembership} from '../../../hooks/useMembership';
import {useToast} from '../../../hooks/useToast';
import {type Invite, useDeleteInviteMutation} from '../../../services/generatedApi';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {formatTimestamp} from '../../../utils/formatDates';

interface InviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

export function InviteSheet({invite, onClose}: InviteSheetProps): ReactElement {
  const styles = useStyles();
  const {sharing} = useDevice();
  const {organization} = useMembership();
  const showToast = useToast();
  const [deleteInvite] = useDeleteInviteMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const expiry = formatTimestamp(invite.expiresAt, 'dayWithTime', organization.timeZone);

  function shareInvite(): void {
    sharing.shareText(
      `Join ${organization.name} on Fillrun as a ${invite.role}. Sign in to the app with your e-mail, choose “Join with an invite code” and enter ${invite.code}. The code works until ${expiry}.`,
    );
  }

  async function revokeInvite(): Promise<void> {
    await deleteInvite({id: invite.id}).unwrap();
    onClose();
    showToast({message: 'Invite revoked'});
  }

  return (
    <Sheet
      title={`${ROLE_LABELS[invite.role]} invite`}
      onClose={onClose}
      footer={
        <>
          <Button label="Revoke" variant="danger" onPress={() => setIsRevoking(true)} />
          <Button label="Share code" icon="share-outline" isFlexible onPress={shareInvite} />
        </>
      }>
      <Column gap="xs" style={styles.codeBox}>
        <AppText
          selectable
          variant="display"
          color="accent"
          align="center"
          allowFontScaling={false}
          style={styles.code}>
          {invite.code}
        </AppText>
        <AppText variant="secondaryStrong" color="textMuted" align="center">
          Works once, until {expiry}
        </AppText>
      </Column>
      <AppText color="textMuted">
        They sign in to Fillrun with their own e-mail, choose “Join with an invite code” and type
        this.
      </AppText>
      {isRevoking && (
        <DestructiveSheet
          title="Revoke this invite?"
          message={`Nobody will be able to join with ${invite.code}.`}
          confirmLabel="Revoke invite"
          onConfirm={revokeInvite}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  codeBox: {
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  code: {letterSpacing: 6},
}));
