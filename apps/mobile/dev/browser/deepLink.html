<!doctype html>
<title>Returning to Mouy</title>
