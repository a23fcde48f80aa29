<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Photos exceed the 25 MB cloud quota, and records without their photos are incomplete. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- A phone-to-phone transfer carries the studio, without the local copies of it. -->
  <device-transfer>
    <exclude domain="file" path="recovery" />
    <exclude domain="file" path="backups" />
  </device-transfer>
</data-extraction-rules>
