import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

import pytest

from dev.link_channels import link_bot
from tests.deployment.core_flow import answer_price_question

pytestmark = pytest.mark.operations

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.iterdir())


@pytest.fixture
def git_url():
    return f"git+{SERVER_DIRECTORY.parents[1].as_uri()}#subdirectory=apps/server"


def test_wheel_contains_only_the_package(wheel_path):
    with ZipFile(wheel_path) as wheel:
        paths = [path for path in wheel.namelist() if ".dist-info/" not in path]

    assert {path.partition("/")[0] for path in paths} == {"mouy"}


@pytest.mark.parametrize("source", ["wheel_path", "git_url"])
async def test_installed_server_migrates_and_runs_the_core_flow(cluster, request, source):
    environment_directory = cluster.directory / "venv"
    cluster.environment["PYTHONPATH"] = ""
    await cluster.run_command(sys.executable, "-m", "venv", environment_directory)
    pip_path = environment_directory / "bin/pip"
    await cluster.run_command(pip_path, "install", "--no-compile", request.getfixturevalue(source))
    cluster.mouy_command = [str(environment_directory / "bin/mouy")]

    await cluster.start_server()

    seller = await cluster.create_seller()
    bot = await link_bot(seller.client, cluster.providers.telegram.create_bot())
    assert "$10.80" in await answer_price_question(seller, bot)
