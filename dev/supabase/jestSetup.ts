export default function jestSetup(): void {}
