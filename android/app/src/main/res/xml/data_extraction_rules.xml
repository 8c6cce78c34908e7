<!-- From Android 12, allowBackup="false" does not stop the transfer to a new phone, where the
     token cannot be decrypted without the old phone's Keystore key. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
