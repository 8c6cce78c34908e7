<resources>
    <color name="header">#312E81</color>
</resources>
