import { readFileSync } from "node:fs";
import { parseSync, traverse } from "@babel/core";

/** Names the module that a JavaScript file requires and the members of `nativeModule` it calls. */
export function findNativeCalls(filePath) {
  const syntaxTree = parseSync(readFileSync(filePath, "utf8"), { configFile: false });
  const memberNames = [];
  traverse(syntaxTree, {
    CallExpression({ node: { callee, arguments: callArguments } }) {
      if (callee.name === "requireNativeModule") {
        memberNames.push(`module ${callArguments[0].value}`);
      } else if (callee.object?.name === "nativeModule") {
        memberNames.push(
          callee.property.name === "addListener"
            ? `event ${callArguments[0].value}`
            : `function ${callee.property.name}/${callArguments.length}`,
        );
      }
    },
  });
  return memberNames;
}
