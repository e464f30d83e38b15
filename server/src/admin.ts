import { emailSchema } from '@kikir/common';
import { runCommand } from './command';
import { closeContext, openContext, type ServerContext } from './context';
import { createProductionDependencies } from './dependencies';
import { ConfigurationError } from './errors';
import { JOBS } from './jobs';
import { runJob } from './jobs/job';
import { promoteToStaff } from './services/account/roles';

type AdminCommand = (context: ServerContext) => Promise<void>;

const USAGE = `Usage: npm run admin -- staff EMAIL
       npm run admin -- job ${JOBS.map(job => job.name).join('|')}`;

function parseCommand([name, argument]: string[]): AdminCommand {
  const email = emailSchema.safeParse(argument).data;
  if (name === 'staff' && email) {
    return async ({ database }) => {
      if (!(await promoteToStaff(database, email))) {
        throw new ConfigurationError(
          `No active account has the address ${email}. Sign in with it first.`,
        );
      }
      console.log(`${email} is now staff.`);
    };
  }
  const job = JOBS.find(candidate => candidate.name === argument);
  if (name === 'job' && job) {
    return context => runJob(context, job, console.log);
  }
  throw new ConfigurationError(USAGE);
}

await runCommand(async () => {
  const executeCommand = parseCommand(process.argv.slice(2));
  const context = await openContext(createProductionDependencies());
  await executeCommand(context).finally(() => closeContext(context));
});
