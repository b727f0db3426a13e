import { wordNotice } from '@domain/notices';
import type { Job } from '@domain/records/machinery';
import type { Run } from '../core/run';

async function worded({ db }: Run, { subjectId }: Job) {
  const notice = await db.get('notices', subjectId);
  const user = notice && (await db.get('users', notice.userId));
  return user && { user, notice, ...wordNotice(notice, user.locale) };
}

export async function pushNotice(run: Run, job: Job) {
  const found = await worded(run, job);
  if (found) {
    const { user, notice, title, body } = found;
    await run.push.send(user.id, {
      id: notice.id,
      title,
      body,
      path: notice.path,
    });
  }
}

export async function mailNotice(run: Run, job: Job) {
  const found = await worded(run, job);
  if (found?.user.email) {
    await run.mail.send({
      to: found.user.email,
      subject: found.title,
      text: `${found.body}\n\nKerbkey`,
    });
  }
}
