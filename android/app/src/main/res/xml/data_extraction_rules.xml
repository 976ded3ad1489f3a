<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- A direct transfer to a new phone involves no server, so it carries the database and photos. -->
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
