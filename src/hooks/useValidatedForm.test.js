import { act, renderHook } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import * as z from "zod";

import ApiError from "../api/ApiError";

import { useValidatedForm } from "./useValidatedForm";

const renderForm = (onSubmit) =>
  renderHook(() =>
    useValidatedForm({
      schema: z.object({ body: z.string().trim() }),
      defaultValues: { body: " Bright " },
      onSubmit,
    }),
  ).result;

it("submits the parsed values once for two simultaneous calls", async () => {
  const onSubmit = jest.fn();
  const form = renderForm(onSubmit);

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(onSubmit.mock.calls).toEqual([[{ body: "Bright" }]]);
});

it("reports the first failed rule of a nested field", async () => {
  const text = z.string().min(1, "Fill this in.").min(3, "Write more.");
  const form = renderHook(() =>
    useValidatedForm({
      schema: z.object({ concerns: z.array(z.object({ text })) }),
      defaultValues: { concerns: [{ text: "" }] },
    }),
  ).result;

  await act(() => form.current.submit());

  expect(form.current.getFieldState("concerns.0.text").error.message).toBe(
    "Fill this in.",
  );
});

it("puts a server's field error on that field", async () => {
  const error = new ApiError({
    fieldErrors: { body: [{ code: "max_length" }] },
  });
  const form = renderForm(jest.fn().mockRejectedValue(error));

  await act(() => form.current.submit());

  expect(form.current.getFieldState("body").error.message).toBe(
    "This is too long.",
  );
});

it("shows any other failure as a toast", async () => {
  const showToast = jest.spyOn(Toast, "show");
  const form = renderForm(
    jest.fn().mockRejectedValue(new ApiError({ code: "offline" })),
  );

  await act(() => form.current.submit());

  expect(showToast.mock.lastCall[0].text1).toBe(
    "You're offline — try again when connected.",
  );
});
