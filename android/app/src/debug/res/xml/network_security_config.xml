<!-- Metro and the Firebase emulators speak plain HTTP from the development machine. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
