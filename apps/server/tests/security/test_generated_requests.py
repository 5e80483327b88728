import asyncio
import json
import os
import sys
from asyncio.subprocess import PIPE, STDOUT
from pathlib import Path

from dev.export_openapi import OPENAPI_PATH

# Either would end the session that the other operations use.
EXCLUDED_OPERATIONS = ("sign_out", "delete_account")


async def test_schemathesis_finds_no_server_error(client, settings, resource_ids, tmp_path):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        OPENAPI_PATH,
        f"--url={settings.public_base_url}",
        f"--header=Authorization: {client.headers['Authorization']}",
        "--checks=not_a_server_error",
        "--phases=fuzzing",
        "--seed=1",
        "--max-examples=20",
        "--max-redirects=0",
        *(f"--exclude-operation-id={operation}" for operation in EXCLUDED_OPERATIONS),
        cwd=tmp_path,
        env={
            **os.environ,
            "SCHEMATHESIS_HOOKS": str(Path(__file__).with_name("schemathesis_hooks.py")),
            "RESOURCE_IDS": json.dumps(resource_ids),
        },
        stdout=PIPE,
        stderr=STDOUT,
    )

    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
