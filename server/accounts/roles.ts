import { parseEmail } from '@/domain/credentials';
import { inOneCommit, type Context } from '../context';
import { Refusal } from '../http/refusal';
import { announceChange } from '../ledger/wallets';
import { logStaffAction } from '../queue/staff-actions';

/** Agents are ordinary accounts that an operator gave the role, so there is no default password. */
export function setAgentRole(ctx: Context, typedEmail: string, isAgent: boolean): Promise<void> {
  const email = parseEmail(typedEmail);
  if (!email.ok) throw new Refusal('invalid_request', email.message, { field: 'email' });
  return inOneCommit(ctx, async (commit) => {
    const user = await commit.db
      .updateTable('users')
      .set({ is_agent: isAgent })
      .where('email', '=', email.value)
      .where('closed_at', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Refusal('not_found', `No account has the email ${email.value}. Sign up first.`);
    const action = isAgent ? 'grant_agent' : 'remove_agent';
    await logStaffAction(commit, {
      agent_id: null,
      action,
      subject_id: user.id,
      user_id: user.id,
      reason: 'Server command',
    });
    await announceChange(commit, user.id);
  });
}
