import withAndroidHiddenRecents from "../../plugins/withAndroidHiddenRecents";
import withIosBackupExclusion from "../../plugins/withIosBackupExclusion";

test.each([
  { plugin: withAndroidHiddenRecents, platform: "android", modName: "mainActivity" },
  { plugin: withIosBackupExclusion, platform: "ios", modName: "appDelegate" },
])("the $modName mod throws when the template lacks its anchor", async ({ plugin, platform, modName }) => {
  const config = plugin({ name: "Marea", slug: "marea" });
  const runMod = config.mods[platform][modName];
  await expect(runMod({ ...config, modRequest: {}, modResults: { contents: "class ChangedTemplate {}" } })).rejects.toThrow("Failed to match");
});
