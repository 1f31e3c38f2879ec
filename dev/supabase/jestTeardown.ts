export default function jestTeardown(): void {}
