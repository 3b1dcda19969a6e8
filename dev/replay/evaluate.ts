import { evaluateTracks } from './evaluateTracks';

const directories = process.argv.slice(2);

if (directories.length === 1) {
  evaluateTracks(directories[0]).then(
    evaluation => console.log(JSON.stringify(evaluation)),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
} else {
  console.error('Usage: npm run -s evaluate -- DIRECTORY');
  process.exitCode = 2;
}
