from dev.fake_llm.server import FakeLlm, LlmBehaviour

__all__ = ["FakeLlm", "LlmBehaviour"]
