// The package ships types for its root only.
declare module "class-validator/cjs/*" {
  export * from "class-validator";
}
